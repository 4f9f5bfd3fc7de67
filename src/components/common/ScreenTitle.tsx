import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { TextVariant } from '../../theme/typography';
import { ThemedText } from './ThemedText';

interface ScreenTitleProps {
  children: string;
  variant: TextVariant;
}

/** Takes screen-reader focus when its route has opened, unless a text field already has it. */
export function ScreenTitle({ children, variant }: ScreenTitleProps) {
  const { accessibility } = useServices();
  const navigation = useNavigation<StackNavigationProp<ParamListBase>>();
  const titleRef = useRef<View>(null);

  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing && !Keyboard.isVisible()) accessibility.moveFocus(titleRef);
      }),
    [accessibility, navigation],
  );

  return (
    <View ref={titleRef} accessible role="heading">
      <ThemedText variant={variant}>{children}</ThemedText>
    </View>
  );
}
