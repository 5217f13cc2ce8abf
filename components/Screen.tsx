import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_MAX_FONT_SCALE,
  MaxFontScaleContext,
} from '../contexts/MaxFontScaleContext';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Buttons at the header's far end. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a long list. It then sets its own margins. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A pushed screen: a header with a way back, content clear of the system bars, and a footer. */
export function Screen({
  title,
  actions,
  footer,
  scrolls = true,
  scrollRef,
  refreshControl,
  children,
}: Props) {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      className="flex-1 bg-paper"
    >
      <View
        className="w-full max-w-page flex-1 self-center"
        style={{
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        <View className="flex-row items-center gap-2 py-2 pl-1 pr-4">
          <IconButton
            icon={ChevronLeft}
            label="Back"
            look="bare"
            className="-mr-2"
            onPress={navigation.goBack}
          />
          <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
            <View className="flex-1">
              {!!title && (
                <Text variant="heading" role="heading" numberOfLines={1}>
                  {title}
                </Text>
              )}
            </View>
            {actions}
          </MaxFontScaleContext>
        </View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            focusable
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName="gap-4 px-4 pb-6 pt-1"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}
