import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** Scrolls a picker's choices within a form, so that their number does not move the form. */
export function NestedScrollView(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
