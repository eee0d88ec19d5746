export const createAccounts = () => ({ functions: {} });
