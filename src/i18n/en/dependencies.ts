export const dependencies = {} as const;
