import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { Mark } from '@/services/annotations/marks';
import { createStyles } from '@/theme/createStyles';
import { useWindowClass } from '@/theme/useWindowClass';

import { MarkNumber } from './MarkNumber';
import { formatWidget } from './useMarkActions';

type Props = { marks: Mark[]; onEdit: (index: number) => unknown; onDelete: (index: number) => void };

export function NoteList({ marks, onEdit, onDelete }: Props) {
  const { t } = useTranslation('annotate');
  const styles = useStyles();
  const isTablet = useWindowClass() === 'tablet';
  const scrollView = useRef<ScrollViewInstance>(null);
  const shownMarkCount = useRef(marks.length);

  function revealNewMark() {
    if (marks.length > shownMarkCount.current) scrollView.current?.scrollToEnd();
    shownMarkCount.current = marks.length;
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      onContentSizeChange={revealNewMark}
      style={isTablet ? styles.tabletList : styles.phoneList}
    >
      <RowGroup>
        {marks.length === 0 && (
          <Row
            icon={PenLine}
            iconTone="highlight"
            title={t('drawHint.title')}
            subtitle={t('drawHint.message')}
          />
        )}
        {marks.map(({ note, widgets: [widget] }, index) => (
          <Row
            key={index}
            leading={<MarkNumber number={index + 1} />}
            title={note || t('note.add')}
            subtitle={widget ? formatWidget(widget) : t('noWidget')}
            numberOfLines={isTablet ? 4 : 2}
            onPress={() => onEdit(index)}
            trailing={
              <IconButton
                icon={Trash2}
                size="small"
                color="textTertiary"
                label={t('note.delete', { number: index + 1 })}
                onPress={() => onDelete(index)}
              />
            }
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  phoneList: { maxHeight: 168, marginVertical: spacing.xs, borderRadius: radii.group },
  tabletList: { flex: 1 },
}));
