import { useDevice } from '../contexts/DeviceContext';
import { createFormat, type Format } from '../shared/bar/format';
import { useStored } from './useLibrary';

const formats = new Map<string, Format>();

/** Writes figures in the phone's locale and the user's unit. Every screen gets the same one. */
export function useFormat(): Format {
  const { tag, decimalSeparator } = useDevice().locale;
  const unit = useStored(state => state.settings.unit);
  const key = `${tag} ${decimalSeparator} ${unit}`;
  const format =
    formats.get(key) ?? createFormat({ tag, decimalSeparator, unit });
  formats.set(key, format);
  return format;
}
