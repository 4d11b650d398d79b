import type { LucideIcon } from 'lucide-react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

interface CountRow {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  count: number;
}

/** Lists the rows whose count is not 0, and renders nothing without any. */
export function CountGroup({ title, rows }: { title?: string; rows: CountRow[] }) {
  const formatter = useFormatter();
  const visibleRows = rows.filter(({ count }) => count > 0);
  if (visibleRows.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {visibleRows.map(({ count, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          trailing={<Text variant="bodyStrong">{formatter.formatInteger(count)}</Text>}
        />
      ))}
    </ListGroup>
  );
}
