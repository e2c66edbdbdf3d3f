import type { WidgetPublisher } from '@/lib/services/services';
import { HERO_COLORS, WIDGET_GRADIENTS } from '@/lib/theme/tokens';
import { WIDGET_DETAIL_FIELDS, buildWidgetTimeline } from '@/lib/widget/content';
import { WIDGET_URL } from '@/lib/widget/identity';

/** The widget runs in isolation from the app's modules, so its constants travel in its props. */
export const IOS_WIDGET_CONSTANTS = {
  colors: HERO_COLORS,
  fields: WIDGET_DETAIL_FIELDS,
  gradients: WIDGET_GRADIENTS,
  url: WIDGET_URL,
};

export const iosWidgetPublisher: WidgetPublisher = {
  async publishSnapshot(snapshot) {
    // Imported on demand, because its native module is linked only on iOS.
    const { iosWidget } = await import('./IosWidget');
    iosWidget.updateTimeline(
      buildWidgetTimeline(snapshot).map(({ startsAt, content }) => ({
        date: new Date(startsAt),
        props: { content, constants: IOS_WIDGET_CONSTANTS },
      })),
    );
  },
};
