export const HOST_PORT = Number(process.env.PORT ?? 8080);
