import axios, { isAxiosError } from 'axios';

// The default of OPERATOR_API_KEY in server/dev/devConfig.ts.
const DEV_OPERATOR_API_KEY = 'tallycrate-dev-operator-key-0000';

/** The panel stands for the world outside the phone, so its requests ignore the fake network state. */
export const panelApi = axios.create({ baseURL: '/api', headers: { Authorization: `Bearer ${DEV_OPERATOR_API_KEY}` } });

panelApi.interceptors.response.use(undefined, (error: unknown) => {
  const message = isAxiosError<{ message?: string }>(error) && error.response?.data.message;
  throw message ? new Error(message) : error;
});
