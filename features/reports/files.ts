import type { StoredFile } from '@/lib/files';
import { FILE_TYPES } from '@domain/file-types';
import { type Report, REPORTS_BUCKET } from '@domain/report';
import { nameCoverage, namePeriod, REPORT_NAMES, REPORT_WORDS } from '@domain/report-wording';

export interface ReportFile extends StoredFile {
  size: number;
}

/** Named in the report's own language: "Itemised bill, March 2026, 2950 0417, Part 2.pdf". */
export function filesOf({ type, period, coverage, format, language, files }: Report): ReportFile[] {
  const isAboutOne = coverage.msisdn !== null || coverage.accountNumbers.length === 1;
  return files.map((file, index) => {
    const words = [
      REPORT_NAMES[type][language],
      namePeriod(period, language),
      isAboutOne && nameCoverage(coverage, language),
      files.length > 1 && `${REPORT_WORDS.part[language]} ${index + 1}`,
    ];
    return {
      ...file,
      bucket: REPORTS_BUCKET,
      name: `${words.filter(Boolean).join(', ').replace(/\s/g, ' ')}.${format}`,
      mimeType: FILE_TYPES[format].mimeType,
    };
  });
}
