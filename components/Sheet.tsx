import { Overlays } from './overlays/Overlays';
import { SheetFrame, type SheetProps } from './overlays/SheetFrame';

const overlaysIn = (sheetId: string) => <Overlays host={sheetId} />;

/** A bottom sheet. To open one over another, render it among that sheet's children. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} above={overlaysIn} />;
}
