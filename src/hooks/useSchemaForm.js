import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useServiceMutation } from "./useServiceMutation.js";

/**
 * Creates a form that validates with the zod `schema` and submits through `serviceFunction`.
 * A server error with `details.field` is shown under that field. Any other is returned as `error`.
 */
export const useSchemaForm = ({
  schema,
  defaultValues,
  serviceFunction,
  onSuccess,
}) => {
  const { mutate, isPending, isSuccess, error } = useServiceMutation(
    serviceFunction,
    { onSuccess },
  );
  const isFieldError = (submitError) =>
    submitError?.details?.field in defaultValues;

  const handleSubmit = ({ value, formApi }) =>
    mutate(schema.parse(value), {
      onError: (submitError) => {
        if (!isFieldError(submitError)) return;
        formApi.setErrorMap({
          onDynamic: { fields: { [submitError.details.field]: submitError } },
        });
      },
    });

  const api = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    canSubmitWhenInvalid: true,
    onSubmit: handleSubmit,
  });

  const submit = () => {
    if (!isPending) api.handleSubmit();
  };
  return {
    api,
    submit,
    isPending,
    isSuccess,
    error: isFieldError(error) ? null : error,
  };
};
