export const createBids = () => ({ functions: {} });
