import type { ReactElement, ReactNode } from 'react';

import { listKidsByIds } from '../../domain/circles/people';
import { formatEventStart, SETTING_LABELS } from '../../domain/events/events';
import { joinDetails } from '../../domain/text';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import { useLocale } from '../../hooks/device/use-locale';
import { useToday } from '../../hooks/device/use-today';
import type { Event } from '../../services/api/types';
import { KidAvatarStack, PageHeading } from '../shared';

interface PackingHeadingProps {
  title: string;
  event: Event | undefined;
  trailing?: ReactNode;
}

export function PackingHeading({ title, event, trailing }: PackingHeadingProps): ReactElement {
  const today = useToday();
  const locale = useLocale();
  const kids = useRowSelector((rows) => listKidsByIds(rows, event?.kidIds ?? []));
  return (
    <PageHeading
      title={title}
      subtitle={
        event &&
        joinDetails(formatEventStart(event, today, locale), event.sport, SETTING_LABELS[event.setting])
      }
      leading={<KidAvatarStack kids={kids} size={kids.length === 1 ? 'large' : 'small'} />}
      trailing={trailing}
    />
  );
}
