import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/toast';

export function ExportDataRow(): ReactElement {
  const { dataExport } = useUserServices();
  const sharing = useMutation({
    mutationFn: () => dataExport.shareExport(),
    onSuccess: (dayCount) => {
      if (dayCount === 0) showToast(getText('report.export.empty'), { isError: true });
    },
    onError: () => showToast(getText('report.export.failed'), { isError: true }),
  });
  return (
    <ListRow
      icon="download"
      title={getText('report.export.title')}
      subtitle={getText(sharing.isPending ? 'report.export.busy' : 'report.export.subtitle')}
      onPress={() => {
        if (!sharing.isPending) sharing.mutate();
      }}
    />
  );
}
