import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { FooterHeightContext } from './Screen';
import { SCROLL_PROPS } from './scrolling';

/** Leaves room for a message between the keyboard and the line being typed. */
const MESSAGE_CLEARANCE = 80;

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

/** Keeps the focused field above the keyboard and the footer, also when rows are added above it. */
export function FormScrollView({ ref, onContentSizeChange, ...scrollView }: Props): ReactNode {
  const footerHeight = use(FooterHeightContext);
  const awareView = useRef<KeyboardAwareScrollViewRef>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => awareView.current);

  return (
    <KeyboardAwareScrollView
      {...SCROLL_PROPS}
      {...scrollView}
      ref={awareView}
      bottomOffset={footerHeight + MESSAGE_CLEARANCE}
      onContentSizeChange={(width, height) => {
        onContentSizeChange?.(width, height);
        awareView.current?.assureFocusedInputVisible();
      }}
    />
  );
}
