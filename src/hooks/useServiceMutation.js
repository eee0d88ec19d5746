import { useMutation } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext.js";

/** Wraps `serviceFunction(services, input)` in a mutation. */
export const useServiceMutation = (serviceFunction, options) => {
  const services = useServices();
  return useMutation({
    mutationFn: (input) => serviceFunction(services, input),
    ...options,
  });
};
