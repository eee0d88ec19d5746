import { create } from "zustand";

/** Returns the visible toast, `{ message, action }`, or null. */
export const useToast = create(() => null);

/** `action` is an optional `{ label, onPress }`. */
export const showToast = (message, action) =>
  useToast.setState({ message, action }, true);

export const showError = (error) => showToast(error.message);

export const hideToast = () => useToast.setState(null, true);
