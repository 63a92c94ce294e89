import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers any open sheet. Android stacks modals, but iOS refuses to present a second one from the
 * same view controller, so there the content is added to the window itself.
 */
export function TopmostModal(props: ModalProps) {
  const { visible, testID, children } = props;

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (Platform.OS !== 'ios') return <Modal {...props} />;
  if (!visible) return null;
  return (
    <FullWindowOverlay>
      <View testID={testID} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
