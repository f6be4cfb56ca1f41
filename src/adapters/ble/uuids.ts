// The UUIDs of the therapy service are assumed until the manufacturer supplies its own.

export const THERAPY_SERVICE_UUID = '7b1e0001-5c3a-4f6d-9a42-d0c8e51b7a90';
/** The phone writes requests here, with response. */
export const REQUEST_CHARACTERISTIC_UUID = '7b1e0002-5c3a-4f6d-9a42-d0c8e51b7a90';
/** The device notifies statuses and replies here. One characteristic keeps them in order. */
export const MESSAGE_CHARACTERISTIC_UUID = '7b1e0003-5c3a-4f6d-9a42-d0c8e51b7a90';

export const DEVICE_INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';
export const SERIAL_CHARACTERISTIC_UUID = '00002a25-0000-1000-8000-00805f9b34fb';
export const FIRMWARE_CHARACTERISTIC_UUID = '00002a26-0000-1000-8000-00805f9b34fb';
