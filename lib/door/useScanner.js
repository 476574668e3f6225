import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { isPassing } from '../AppError';
import { scanTicket } from './doorRepository';
import { sendWithScanId } from './pendingScans';
import { showArrivals } from './useDoor';

// A camera reports a code several times a second, and loses it for a moment whenever a hand moves.
const GONE_AFTER_MS = 2500;
// Long enough for a red verdict to be seen, even with the next ticket already in view.
const READABLE_AFTER_MS = 1000;
const LOOK_EVERY_MS = 250;

function verdictOf({ data, error }) {
  return error ? { result: 'not_checked', error, canRetry: isPassing(error) } : data;
}

/**
 * Turns the codes that the camera `sees`, and those that are `typed`, into one verdict at a time. A code is sent once
 * for as long as it stays in view. Green gives way to the camera when its ticket has gone; other verdicts wait for the
 * next ticket, or `dismiss`.
 */
export function useScanner(eventId) {
  const lastSeen = useRef(new Map());
  const deafUntil = useRef(0);
  const [draft, setDraft] = useState('');

  const scan = useMutation({
    mutationFn: ({ code }) => sendWithScanId(code, (scanId) => scanTicket({ eventId, code, scanId })),
    onSuccess(verdict, { byCamera }) {
      showArrivals(eventId, verdict);
      // A typed code that found no ticket stays in its field, to be corrected.
      if (!byCamera && verdict.reason !== 'unknown') setDraft('');
    },
    onSettled(_verdict, _error, { code }) {
      lastSeen.current.set(code, Date.now());
      deafUntil.current = Date.now() + READABLE_AFTER_MS;
    },
  });

  function check(attempt) {
    deafUntil.current = Infinity;
    scan.mutate(attempt);
  }

  function sees(code) {
    const stillInView = Date.now() - lastSeen.current.get(code) < GONE_AFTER_MS;
    if (!stillInView && Date.now() < deafUntil.current) return;
    lastSeen.current.set(code, Date.now());
    if (!stillInView) check({ code, byCamera: true });
  }

  const { reset } = scan;
  const admittedCode = scan.data?.result === 'valid' && scan.variables.byCamera && scan.variables.code;
  useEffect(() => {
    if (!admittedCode) return undefined;
    const looking = setInterval(() => {
      if (Date.now() - lastSeen.current.get(admittedCode) >= GONE_AFTER_MS) reset();
    }, LOOK_EVERY_MS);
    return () => clearInterval(looking);
  }, [admittedCode, reset]);

  return {
    verdict: verdictOf(scan),
    checking: scan.isPending,
    sees,
    typed: (code) => check({ code }),
    retry: () => check(scan.variables),
    dismiss: reset,
    draft,
    setDraft,
  };
}
