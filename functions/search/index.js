export const createSearch = () => ({ functions: {} });
