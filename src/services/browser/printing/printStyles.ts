import { fontFamilies, lightTheme } from '@/theme';

export const PRINT_CONTAINER_ID = 'print';

const { colors } = lightTheme;

/** Browsers omit backgrounds on paper, so the design uses only lines. It fits A4 and Letter. */
export const PRINT_STYLES = `
  @page { margin: 12mm; }
  @media screen {
    #${PRINT_CONTAINER_ID} { display: none; }
  }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    html { color-scheme: light !important; }
    body > :not(#${PRINT_CONTAINER_ID}) { display: none !important; }

    #${PRINT_CONTAINER_ID} { font: 10pt/1.35 ${fontFamilies.regular}; color: ${colors.onSurface}; overflow-wrap: anywhere; }
    h1, h2, p, ul { margin: 0; padding: 0; list-style: none; }
    h1, h2, .figure { font: 15pt/1.15 ${fontFamilies.display}; font-variant-numeric: tabular-nums; }
    h1 { font-size: 26pt; }
    h1, h2 { color: ${colors.primary}; }
    .name { font-family: ${fontFamilies.semiBold}; }
    .detail { font-size: 8.5pt; color: ${colors.onSurfaceVariant}; }
    .overline, th { font: 7.5pt ${fontFamilies.semiBold}; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.onSurfaceVariant}; }

    table { width: 100%; margin-top: 5mm; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 2mm 5mm 2mm 0; text-align: left; border-bottom: 0.5pt solid ${colors.outline}; }
    th { border-bottom: 1.5pt solid ${colors.primary}; }
    th, td.figure { white-space: nowrap; }
    .players { display: grid; grid-template-columns: repeat(4, 1fr); gap: 1.5mm 4mm; }
    .wide { width: 100%; padding-right: 0; }

    .card-row { display: grid; grid-template-columns: 1fr 1fr; break-inside: avoid; }
    .card { display: flex; flex-direction: column; gap: 3.5mm; box-sizing: border-box; min-height: 126mm; padding: 7mm; border: 0.5pt dashed ${colors.outline}; }
    .card .start { display: flex; gap: 10mm; padding-top: 3mm; border-top: 1.5pt solid ${colors.primary}; }
    .card .figure { font-size: 26pt; }
    .card li { display: flex; align-items: baseline; justify-content: space-between; gap: 3mm; padding: 1.2mm 0; border-top: 0.5pt solid ${colors.outline}; }
    .card li .detail, .card svg { flex-shrink: 0; }
    .card footer { display: flex; align-items: center; gap: 5mm; margin-top: auto; }
    .code { letter-spacing: 0.08em; }

    .report { display: flex; flex-direction: column; gap: 6mm; font-size: 9pt; }
    .report header { padding-bottom: 3mm; border-bottom: 2pt solid ${colors.primary}; }
    .report .findings { display: grid; grid-template-columns: repeat(3, 1fr); gap: 3mm; }
    .report .findings section { padding: 3.5mm; border: 0.5pt solid ${colors.outline}; border-radius: 3mm; }
    .report .findings section:last-child { border: 1.5pt solid ${colors.primary}; }
    .report .findings h2 { margin: 1mm 0; font-size: 18pt; }
    .report .legend { display: flex; gap: 5mm; margin-top: 1mm; }
    .report table { margin-top: 1mm; }
    .report td { padding-block: 1.2mm; }

    .booking td { padding-block: 3mm; }
    .booking td.wide { padding-right: 5mm; }
    .booking svg { display: block; }

    .poster { display: flex; flex-direction: column; align-items: center; justify-content: space-between; box-sizing: border-box; height: 250mm; padding: 12mm 14mm; border: 3pt solid ${colors.primary}; border-radius: 8mm; font-size: 15pt; text-align: center; }
    .poster h1 { font-size: 42pt; }
    .poster h2, .poster .figure { font-size: 26pt; }
    .poster .overline, .poster .detail { font-size: 11pt; }
    .poster ol { display: flex; gap: 8mm; margin: 0; padding: 0; list-style-position: inside; font: 17pt ${fontFamilies.display}; color: ${colors.primary}; }
  }
`;
