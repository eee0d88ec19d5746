export const createMessages = () => ({ functions: {} });
