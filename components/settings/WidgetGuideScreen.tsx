import Info from 'lucide-react-native/icons/info';
import { Platform, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WidgetPicture } from '@/components/widget/WidgetPicture';
import { useLocale } from '@/lib/state/hooks';
import { SNAPSHOT_DAY_COUNT } from '@/lib/widget/snapshot';

const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';
const STEPS = ['firstStep', `${PLATFORM}SecondStep`, `${PLATFORM}ThirdStep`] as const;

export function WidgetGuideScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('widget.title')}>
      <View className="items-center gap-3 rounded-panel bg-primaryContainer p-3">
        <WidgetPicture />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('widget.description')}
        </Text>
      </View>
      <Section title={t('widget.steps')}>
        <ListCard>
          {STEPS.map((step, index) => (
            <View key={step} className="flex-row gap-3 py-3">
              <View>
                <Text weight="bold" color="primary">
                  {index + 1}
                </Text>
              </View>
              <Text>{t(`widget.${step}`)}</Text>
            </View>
          ))}
        </ListCard>
      </Section>
      {PLATFORM === 'ios' && (
        <Notice icon={Info} body={t('widget.iosNote', { dayCount: SNAPSHOT_DAY_COUNT })} />
      )}
    </StackScreen>
  );
}
