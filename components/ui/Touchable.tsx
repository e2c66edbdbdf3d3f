import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button role, the minimum touch height and pressed feedback. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-touch active:opacity-60', className)}
      {...props}
    />
  );
}
