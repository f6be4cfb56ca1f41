import { DeviceLinkError, LINK_ERROR_CODES } from '../../ports/DeviceLink';

/** Keyed by react-native-ble-plx's `BleErrorCode`, which cannot be imported without React Native. */
const LINK_CODE_BY_BLE_CODE: Partial<Record<number, string>> = {
  3: LINK_ERROR_CODES.timeout,
  201: LINK_ERROR_CODES.linkLost,
  205: LINK_ERROR_CODES.linkLost,
  601: LINK_ERROR_CODES.locationOff,
};

const UNKNOWN_BLE_CODE = 0;

/** A `BleError` without a code of the link's own becomes `BLE_<errorCode>`. */
export function toLinkError(error: unknown): DeviceLinkError {
  if (error instanceof DeviceLinkError) return error;
  const bleCode =
    error instanceof Error && 'errorCode' in error ? Number(error.errorCode) : UNKNOWN_BLE_CODE;
  return new DeviceLinkError(LINK_CODE_BY_BLE_CODE[bleCode] ?? `BLE_${bleCode}`);
}
