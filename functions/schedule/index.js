export const createSchedule = () => ({ functions: {} });
