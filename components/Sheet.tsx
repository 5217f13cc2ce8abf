import { Overlays } from './overlays/Overlays';
import { SheetFrame, type SheetProps } from './overlays/SheetFrame';

const renderOverlays = (sheetId: string, toastClearance: number) => (
  <Overlays host={sheetId} toastClearance={toastClearance} />
);

/** A bottom sheet. To open one over another, render it among that sheet's children. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} above={renderOverlays} />;
}
