import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceProvider';
import {useToast} from '../../context/ToastProvider';
import {useAppDispatch} from '../../hooks/useAppStore';
import {downloadExportPage} from '../../services/exportApi';
import type {ExportRow} from '../../services/generatedApi';
import {getToday} from '../../utils/dates';
import {getFileName, type DateRange} from './dateRanges';
import {createCsvFormatter} from './parcelCsv';

interface ExportJob {
  range: DateRange;
  formatRows: (rows: ExportRow[]) => string;
  chunks: string[];
  rowCount: number;
  /** Null after the last page. */
  cursor: string | null;
  isRunning: boolean;
}

function createJob(range: DateRange): ExportJob {
  const {header, formatRows} = createCsvFormatter();

  return {range, formatRows, chunks: [header], rowCount: 0, cursor: '0', isRunning: false};
}

/** Downloads `range` page by page and shares the file. After a failure, `start` resumes. */
export function useCsvExport(range: DateRange) {
  const {t} = useTranslation('export');
  const dispatch = useAppDispatch();
  const {files, shareSheet} = useDevice();
  const {showToast} = useToast();
  const jobRef = useRef<ExportJob>(null);
  const [exportedRowCount, setExportedRowCount] = useState<number | null>(null);
  const [error, setError] = useState<unknown>();

  /** A running job ends when it is no longer the current one. */
  function reset() {
    jobRef.current = null;
    setExportedRowCount(null);
    setError(undefined);
  }
  useEffect(() => reset, [range]);

  async function downloadPages(job: ExportJob) {
    while (job.cursor !== null && jobRef.current === job) {
      setExportedRowCount(job.rowCount);
      const page = await dispatch(downloadExportPage({...job.range, cursor: job.cursor}));
      job.chunks.push(job.formatRows(page.items));
      job.rowCount += page.items.length;
      job.cursor = page.nextCursor;
    }
  }

  async function shareFile(job: ExportJob) {
    const file = await files.writeTemporary({
      fileName: getFileName(job.range, getToday()),
      mimeType: 'text/csv',
      encoding: 'utf8',
      contents: job.chunks.join(''),
    });
    await shareSheet.shareFile(file);
  }

  async function start() {
    const job = (jobRef.current ??= createJob(range));
    if (job.isRunning) return;
    job.isRunning = true;
    setError(undefined);
    try {
      await downloadPages(job);
    } catch (downloadError) {
      job.isRunning = false;
      if (jobRef.current !== job) return;
      setExportedRowCount(null);
      setError(downloadError);
      return;
    }
    if (jobRef.current !== job) return;
    setExportedRowCount(job.rowCount);
    await shareFile(job).catch(() => showToast({tone: 'danger', message: t('shareFailed')}));
    reset();
  }

  return {start, stop: reset, exportedRowCount, error};
}
