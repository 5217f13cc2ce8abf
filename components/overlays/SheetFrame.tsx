import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ParentSheetContext } from '../../contexts/ParentSheetContext';
import { forgetSheet } from '../../stores/overlayStore';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { getLifecycleProps } from './modalLifecycle';
import { useSheetPresentation } from './useSheetPresentation';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** The user asked to close it: by its button, the backdrop or Android's back button. */
  onClose(): void;
  /** It has finished leaving. */
  onHidden?(): void;
  footer?: ReactNode;
  /** False for a long list: the sheet takes the full height, and the content scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

interface Props extends SheetProps {
  above?(sheetId: string, toastClearance: number): ReactNode;
}

const SLIDE_TIMING = { enterMs: 200, leaveMs: 130 };
/** react-native-animatable replaces a duration of 0 with its default. */
const REDUCED_MOTION_TIMING = { enterMs: 1, leaveMs: 1 };
/** The free height that a toast needs above the sheet. */
const TOAST_SPACE = 120;
const NATIVE_DRIVER = Platform.OS !== 'web';
const styles = StyleSheet.create({ modal: { margin: 0 } });

export function SheetFrame({
  visible,
  title,
  onClose,
  onHidden,
  footer,
  scrolls = true,
  above,
  children,
}: Props) {
  const id = useId();
  const { presented, leaving } = useSheetPresentation(id, visible);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [sheetHeight, setSheetHeight] = useState(0);
  const { enterMs, leaveMs } = useReducedMotion()
    ? REDUCED_MOTION_TIMING
    : SLIDE_TIMING;
  const toastFitsAbove = height - top - sheetHeight >= TOAST_SPACE;
  if (!presented) {
    return null;
  }

  function handleHidden() {
    forgetSheet(id);
    onHidden?.();
  }

  return (
    <ParentSheetContext value={id}>
      <Modal
        aria-label={title}
        isVisible={!leaving}
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        {...getLifecycleProps(handleHidden)}
        animationInTiming={enterMs}
        animationOutTiming={leaveMs}
        backdropTransitionInTiming={enterMs}
        backdropTransitionOutTiming={leaveMs}
        backdropOpacity={0.5}
        useNativeDriver={NATIVE_DRIVER}
        useNativeDriverForBackdrop={NATIVE_DRIVER}
        deviceWidth={width}
        deviceHeight={height + top + bottom}
        statusBarTranslucent
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          pointerEvents="box-none"
          className="flex-1"
        >
          <View
            pointerEvents="box-none"
            className="flex-1 justify-end"
            style={{ paddingTop: top + 24 }}
          >
            <View
              className={`w-full max-w-page shrink self-center rounded-t-sheet border-t border-rim bg-paper ${scrolls ? '' : 'flex-1'}`}
              style={{ paddingBottom: bottom }}
              onLayout={event =>
                setSheetHeight(event.nativeEvent.layout.height)
              }
            >
              <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5 pt-2.5">
                <Text
                  variant="heading"
                  role="heading"
                  numberOfLines={3}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label="Close"
                  look="bare"
                  onPress={onClose}
                />
              </View>
              {scrolls ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="grow-0"
                  contentContainerClassName="gap-3.5 px-4 pb-4 pt-1"
                >
                  {children}
                </ScrollView>
              ) : (
                <View className="flex-1 gap-2 px-4 pt-1">{children}</View>
              )}
              {!!footer && (
                <View className="gap-2.5 px-4 pb-4 pt-1">{footer}</View>
              )}
            </View>
            {above?.(id, toastFitsAbove ? sheetHeight - bottom : 0)}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </ParentSheetContext>
  );
}
