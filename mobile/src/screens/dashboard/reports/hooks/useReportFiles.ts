import { getReportBaseName } from '@nahar/shared/reports/format-report';
import type { DayRange, ReportFormat, ReportRequest } from '@nahar/shared/reports/types';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  reportsApi,
  useListReportsQuery,
  useRequestReportMutation,
  useRetryReportMutation,
} from '../../../../api/reportsApi';
import { showToast, useErrorToast } from '../../../../components';
import { useDownload } from '../../../../hooks/useDownload';
import { useCommonText, useLanguage } from '../../../../i18n';
import { useReportsText } from '../../../../i18n/reports';

const POLLING_INTERVAL_MS = 700;

function useRecentReports(storeId: string): ReportRequest[] | undefined {
  const reports = reportsApi.endpoints.listReports.useQueryState(storeId).currentData?.items;
  const hasQueuedReport = reports?.some((report) => report.status === 'queued');
  useListReportsQuery(storeId, { pollingInterval: hasQueuedReport ? POLLING_INTERVAL_MS : 0 });
  return reports;
}

/** Queues report files, and downloads each one that was requested on this screen once it is ready. */
export function useReportFiles(storeId: string) {
  const t = useReportsText();
  const common = useCommonText();
  const language = useLanguage();
  const showErrorToast = useErrorToast();
  const { startDownload } = useDownload();
  const reports = useRecentReports(storeId);
  const [sendRequest, requestState] = useRequestReportMutation();
  const [sendRetry] = useRetryReportMutation();
  const awaitedIdsRef = useRef(new Set<string>());

  function awaitReport(request: Promise<ReportRequest>) {
    request.then((report) => awaitedIdsRef.current.add(report.id), showErrorToast);
  }

  function requestReport(range: DayRange, format: ReportFormat) {
    awaitReport(sendRequest({ storeId, ...range, format, language }).unwrap());
  }

  function retryReport(report: ReportRequest) {
    awaitReport(sendRetry(report).unwrap());
  }

  function downloadReport(report: ReportRequest) {
    if (report.fileUrl) void startDownload(report.fileUrl, `${getReportBaseName(report)}.${report.format}`);
  }

  function isPreparing(format: ReportFormat): boolean {
    const isSending = requestState.isLoading && requestState.originalArgs?.format === format;
    return (
      isSending || Boolean(reports?.some((report) => report.format === format && report.status === 'queued'))
    );
  }

  const handleFinishedReport = useEffectEvent((report: ReportRequest) => {
    if (report.status === 'ready') return downloadReport(report);
    showToast({
      tone: 'error',
      message: t('files.failed'),
      action: { label: common('retry'), onPress: () => retryReport(report) },
    });
  });

  useEffect(() => {
    for (const report of reports ?? []) {
      if (report.status !== 'queued' && awaitedIdsRef.current.delete(report.id)) handleFinishedReport(report);
    }
  }, [reports]);

  return { reports, isPreparing, requestReport, retryReport, downloadReport };
}

export type ReportFiles = ReturnType<typeof useReportFiles>;
