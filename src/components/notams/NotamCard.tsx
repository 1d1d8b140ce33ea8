import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { getSelectionClasses } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import { getPreviewText } from '@/domain/list/displayText';
import { CATEGORY_LABELS, SEVERITY_LABELS } from '@/domain/list/labels';
import { formatValidity } from '@/domain/list/validity';
import { formatLocationCodes } from '@/domain/location/failureMessages';
import type { NamedLocation } from '@/domain/location/location';
import { formatLimits } from '@/domain/notam/limits';
import type { Notam } from '@/domain/notam/notam';
import type { Timestamp } from '@/domain/time/time';
import { useLocalTimeZone } from '@/hooks/notams/useLocalTimeZone';

import { MarkedText } from './MarkedText';
import { CATEGORY_ICONS, getColorSeverity, getStatusBadge, SEVERITY_TONES } from './notamAppearance';
import { NotamTouchable, type SelectionProps } from './NotamTouchable';

export const DURING_FLIGHT_LABEL = 'During your flight';

export interface NotamCardProps extends SelectionProps {
  notam: Notam;
  location: NamedLocation;
  now: Timestamp;
  /** Copies of the notice that the list merged into this card. */
  copies?: Notam[];
  isNew?: boolean;
  isDuringFlight?: boolean;
  /** A remark from the surrounding screen, such as why the NOTAM does not apply to the flight. */
  note?: string | null;
  /** Replaces the text preview. */
  children?: ReactNode;
}

function describeOtherLocations(notam: Notam, copies: Notam[]): string | null {
  const locations = copies.flatMap(({ location }) => (location === notam.location ? [] : { code: location }));
  return locations.length > 0 ? `Also for ${formatLocationCodes(locations)}` : null;
}

function Fact({ icon, text, tone = 'secondary' }: { icon: IconName; text: string; tone?: Tone }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="footnote" tone={tone} numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export const NotamCard = memo(function NotamCard(props: NotamCardProps): ReactNode {
  const {
    notam,
    location,
    now,
    copies = [],
    isNew,
    isDuringFlight,
    note,
    children,
    ...selectionProps
  } = props;
  const timeZone = useLocalTimeZone(location);
  const statusBadge = getStatusBadge(notam, now);
  const colorSeverity = getColorSeverity(notam, now);
  const validity = formatValidity(notam, { now, timeZone });
  const schedule = notam.schedule && `${notam.schedule} (UTC)`;
  const limits = formatLimits(notam);
  const otherLocations = describeOtherLocations(notam, copies);

  return (
    <NotamTouchable
      {...selectionProps}
      notam={notam}
      spokenDetails={[
        isNew && 'New',
        isDuringFlight && DURING_FLIGHT_LABEL,
        statusBadge.label,
        note,
        validity,
        schedule,
        limits,
        otherLocations,
      ]}
      className={`gap-2.5 rounded-card p-3.5 ${getSelectionClasses(props.isSelected === true)}`}
      accessoryClassName="right-1 top-2"
    >
      <View className="flex-row gap-3 pr-7">
        <GradientTile
          icon={CATEGORY_ICONS[notam.category]}
          gradient={colorSeverity}
          size={38}
          hasDot={isNew}
        />
        <View className="flex-1">
          <Text variant="headline">{notam.summary}</Text>
          <Text variant="footnote" tone="secondary">
            <Text variant="badge" tone={SEVERITY_TONES[colorSeverity]}>
              {SEVERITY_LABELS[notam.severity]}
            </Text>
            {` · ${CATEGORY_LABELS[notam.category]} · ${notam.location}\u00a0`}
            <Text variant="footnote" tone="secondary">
              {notam.notamId}
            </Text>
          </Text>
        </View>
      </View>
      {children ?? <MarkedText text={getPreviewText(notam)} numberOfLines={4} />}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        {isDuringFlight && (
          <Badge label={DURING_FLIGHT_LABEL} icon="airplane" tone={SEVERITY_TONES[colorSeverity]} />
        )}
        <Badge {...statusBadge} />
        <Text variant="footnote" tone="secondary" className="shrink">
          {validity}
        </Text>
        {schedule ? <Fact icon="repeat" text={schedule} /> : null}
        {limits ? <Fact icon="swap-vertical" text={limits} /> : null}
        {otherLocations ? <Fact icon="copy-outline" text={otherLocations} /> : null}
      </View>
      {note ? <Fact icon="information-circle" text={note} tone="accent" /> : null}
    </NotamTouchable>
  );
});
