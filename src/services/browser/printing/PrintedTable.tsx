import type { ReactElement, ReactNode } from 'react';

interface PrintedTableProps {
  caption: string;
  title: string;
  subtitle: string;
  columnTitles: string[];
  /** The table's rows. */
  children: ReactNode;
}

export default function PrintedTable({
  caption,
  title,
  subtitle,
  columnTitles,
  children,
}: PrintedTableProps): ReactElement {
  return (
    <>
      <p className="overline">{caption}</p>
      <h1>{title}</h1>
      <p>{subtitle}</p>
      <table>
        <thead>
          <tr>
            {columnTitles.map((columnTitle) => (
              <th key={columnTitle}>{columnTitle}</th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </>
  );
}
