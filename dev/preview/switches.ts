/** What the panel can change about the phone. Local storage carries it into the frame. */
export type Switch = 'offline' | 'deny-permissions' | 'full-storage';

export const isOn = (name: Switch) => localStorage.getItem(name) === 'true';

export const setSwitch = (name: Switch, on: boolean) =>
  localStorage.setItem(name, String(on));
