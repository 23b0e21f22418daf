/** The dev host answers these itself and passes every other path to the app's web build. */
export const HOST_PATHS = {
  token: '/__pipit/token',
  bridge: '/__pipit/bridge',
  control: '/__pipit/control',
};
