import type { ReactElement } from 'react';
import QRCode from 'react-qr-code';

import type { TeeSheetPrintJob } from '../types';
import PrintedTable from './PrintedTable';

const QR_CODE_SIZE_PIXELS = 76;

export default function PrintedTeeSheet({
  title,
  subtitle,
  bookings,
}: TeeSheetPrintJob): ReactElement {
  return (
    <PrintedTable
      caption="Tee sheet · For staff: a code shows its group's names"
      title={title}
      subtitle={subtitle}
      columnTitles={['Time', 'Start', 'Players', 'Code', 'Scan']}
    >
      {bookings.map(({ id, teeTime, teeName, names, detail, code, joinUrl }) => (
        <tr key={id} className="booking">
          <td className="figure">{teeTime}</td>
          <td className="figure">{teeName}</td>
          <td className="wide">
            <p className="name">{names}</p>
            <p className="detail">{detail}</p>
          </td>
          <td className="figure code">{code}</td>
          <td>
            <QRCode value={joinUrl} size={QR_CODE_SIZE_PIXELS} level="M" />
          </td>
        </tr>
      ))}
    </PrintedTable>
  );
}
