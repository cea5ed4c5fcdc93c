import { type Href, Link } from 'expo-router';
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { colors } from '@/lib/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Makes it a real link, which a browser can open in a new tab. */
  href?: Href;
  /** Closes the screens over `href` in this section, and does not open another on top. */
  dismissTo?: boolean;
  /** A filled control fades under a pointer or finger. A bare one is tinted, or glows on navy. */
  feedback?: 'fade' | 'tint' | 'glow';
}

const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

// React Native for Web presses only buttons on Space.
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

// `look` stands in for `style`, which Link would overwrite on its child.
function Surface({
  look,
  feedback = 'fade',
  ...props
}: TouchableProps & { look: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      role="button"
      {...(props.role && PRESSED_BY_SPACE.includes(props.role) && { onKeyDown: pressOnSpace })}
      {...props}
      style={({ hovered, pressed }) => [
        props.disabled && styles.disabled,
        look,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
      ]}
    />
  );
}

export function Touchable({ href, dismissTo, style, ...props }: TouchableProps): ReactNode {
  if (!href || props.disabled) return <Surface {...props} look={style} />;
  // onPress stays on the child. On Link it would replace the router's own, and reload the page.
  return (
    <Link href={href} dismissTo={dismissTo} asChild>
      <Surface {...props} look={style} role="link" />
    </Link>
  );
}

const styles = StyleSheet.create({
  fadeHovered: { filter: 'brightness(0.93)' },
  fadePressed: { opacity: 0.7 },
  tintHovered: { backgroundColor: colors.tint },
  tintPressed: { backgroundColor: colors.selected },
  glowHovered: { backgroundColor: colors.glow },
  glowPressed: { backgroundColor: colors.glow, opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
