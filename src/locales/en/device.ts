export const device = {
  pattern: { standard: 'Standard', pulse: 'Pulse', modulated: 'Modulated' },
  sleepMode: { off: 'Off', low: 'Low-intensity night', none: 'No therapy at night' },
  endReason: {
    completed: 'Completed',
    user_stop: 'Stopped by you',
    low_battery: 'Stopped by low battery',
    electrode_off: 'Electrode lost contact',
    disconnected: 'Not confirmed by the device',
  },
  stopUnconfirmed: {
    title: 'Stop was not confirmed',
    message: 'Your device may still be running. Switch it off with its own button.',
  },
};
