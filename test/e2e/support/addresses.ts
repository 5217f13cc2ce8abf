// Not the dev server's ports, so that the tests can run beside it.
export const previewPort = Number(process.env.PREVIEW_PORT ?? 4180);
export const apiPort = previewPort + 1;

export const previewUrl = `http://localhost:${previewPort}`;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
