export const createAlerts = () => ({ functions: {} });
