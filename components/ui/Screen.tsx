import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/lib/state/hooks';

import { BarTitle } from './BarTitle';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { usePageStyle, type BottomOverlay } from './layout';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

interface PageProps {
  overlay: BottomOverlay;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The scrolling column that holds a screen's content. */
export function Page({ overlay, children, scrollRef }: PageProps) {
  const pageStyle = usePageStyle(overlay);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, ...pageStyle }}
    >
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}

export function TabTitle({ title }: { title: string }) {
  return (
    <View className="pt-5">
      <FittedText role="heading" variant="headline" weight="bold" reservedWidth={0}>
        {title}
      </FittedText>
    </View>
  );
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View
      className="w-full max-w-content self-center px-page pb-3 pt-2"
      style={{ marginBottom: isKeyboardVisible ? 0 : bottom }}
    >
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  isModal?: boolean;
}

export function StackHeader({ title, isModal = false }: StackHeaderProps) {
  const { t } = useLocale();
  return (
    <View className="w-full max-w-content flex-row items-center gap-1 self-center py-2 pl-1 pr-page">
      <IconButton
        icon={isModal ? X : ArrowLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        color="onSurface"
        onPress={navigateBack}
      />
      <BarTitle title={title} />
    </View>
  );
}

interface StackScreenProps extends StackHeaderProps, Omit<PageProps, 'overlay'> {
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
}

/** A screen above the tabs: a header with a way back, then a scrolling page. */
export function StackScreen({ title, isModal, footer, ...pageProps }: StackScreenProps) {
  return (
    <View className="flex-1">
      <StackHeader title={title} isModal={isModal} />
      <Page overlay="none" {...pageProps} />
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}
