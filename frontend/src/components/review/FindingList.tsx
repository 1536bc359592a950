import { type Finding, FINDING_TOPICS } from '@/domain/checks/finding';
import type { Review } from '@/domain/checks/reviewDesign';
import { groupBy } from '@/domain/collections';
import type { EditorFocus } from '@/domain/selection/selection';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { type AdditionKind, setAdditionKind } from '@/stores/openingModeStore';
import type { Design } from '@/types/entities';

import { ProblemRow } from '../estimate/ProblemRow';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const FINDING_ICONS: Record<Finding['code'], IconName> = {
  noEntrance: 'mdi:door',
  noStair: 'mdi:stairs',
  unreachableRoom: 'mdi:door-closed-lock',
  blockedStair: 'mdi:stairs',
  blockedDoor: 'mdi:door-open',
  majlisBehindFamilyRooms: 'mdi:account-group',
  smallWindows: 'sunny-outline',
  smallRoom: 'resize',
  narrowRoom: 'mdi:arrow-expand-horizontal',
  flaggedPlacement: 'mdi:sofa-outline',
  streetSetback: 'mdi:road-variant',
  neighborSetback: 'mdi:home-group',
  coverage: 'mdi:texture-box',
  largeTopFloor: 'layers-outline',
};

/** What Openings mode is ready to add when a finding opens it. */
const ADDITION_KINDS: Partial<Record<Finding['code'], AdditionKind>> = {
  noEntrance: 'mainEntrance',
  unreachableRoom: 'door',
  majlisBehindFamilyRooms: 'door',
  smallWindows: 'window',
};

interface FindingListProps {
  design: Design;
  review: Review;
  onShow: (focus: EditorFocus) => void;
}

export function FindingList({ design, review: { findings, estimateProblems }, onShow }: FindingListProps) {
  const formatters = useLocale();
  const { t, getName, getRoomName, getFloorName } = formatters;
  const { appendFloor } = getEstimateLabels(design, formatters);

  const renderFinding = ({ code, room, item, measured, advised, focus }: Finding, index: number) => (
    <ListRow
      key={index}
      icon={FINDING_ICONS[code]}
      tone="warning"
      title={room ? appendFloor(getRoomName(design, room.id), focus.floor) : getFloorName(focus.floor)}
      subtitle={t(`review.findings.${code}`, {
        measured,
        advised,
        item: item ? getName(item) : t('review.unknownItem'),
      })}
      onPress={() => {
        const additionKind = ADDITION_KINDS[code];
        if (additionKind) setAdditionKind(additionKind);
        onShow(focus);
      }}
    />
  );

  return (
    <>
      {Array.from(
        groupBy(findings, ({ code }) => FINDING_TOPICS[code]),
        ([topic, topicFindings], index) => (
          <Section key={topic} title={t(`review.topics.${topic}`)} index={index}>
            {topicFindings.map(renderFinding)}
          </Section>
        ),
      )}
      {estimateProblems.length > 0 && (
        <Section title={t('review.topics.estimate')} index={3}>
          {estimateProblems.map((problem, index) => {
            const { focus } = problem;
            return (
              <ProblemRow
                key={index}
                design={design}
                problem={problem}
                onPress={focus ? () => onShow(focus) : undefined}
              />
            );
          })}
        </Section>
      )}
    </>
  );
}
