import type { Challenge, SentCode, SentMethod } from '@groupware/core/auth';
import { SECOND } from '@groupware/core/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { sendCode } from '../../api/auth';
import { messageOf } from '../../api/errors';
import type { StepProps } from './step';

/** The server's durations as moments on this device's clock, however wrong that is. */
export interface CodeOnItsWay {
  destination: string;
  expiresAt: number;
  resendAt: number;
}

type Codes = Partial<Record<SentMethod, CodeOnItsWay>>;

const timed = ({ method, destination, expiresInSeconds, resendInSeconds }: SentCode): Codes => ({
  [method]: {
    destination,
    expiresAt: Date.now() + expiresInSeconds * SECOND,
    resendAt: Date.now() + resendInSeconds * SECOND,
  },
});

/** The last code of each method, so that going back to a method sends nothing new. */
export function useSentCodes(challenge: Challenge, intercept: StepProps['intercept']) {
  const [codes, setCodes] = useState<Codes>(() => (challenge.sent ? timed(challenge.sent) : {}));
  const [failure, setFailure] = useState(challenge.sendError?.message);
  const clearFailure = () => setFailure(undefined);
  const { mutate, isPending } = useMutation({
    mutationFn: (method: SentMethod) => sendCode({ challengeId: challenge.challengeId, method }),
    onMutate: clearFailure,
    onSuccess: (sent) => setCodes((earlier) => ({ ...earlier, ...timed(sent) })),
    onError: (error) => intercept(error) || setFailure(messageOf(error)),
  });
  return { codes, failure, clearFailure, send: mutate, sending: isPending };
}
