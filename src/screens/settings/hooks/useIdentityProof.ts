import { useState } from 'react';
import type { Schemas } from '../../../api/types';
import { CODE_LENGTH } from '../../../auth/credentials';
import { requestCode } from '../../../auth/session-actions';
import { useSubmission } from '../../../components';
import { useAppDispatch } from '../../../store/hooks';

export interface IdentityProofInput {
  email: string;
  /** `request` is the step before a code has been sent. */
  step: 'password' | 'request' | 'code';
  text: string;
  setText: (text: string) => void;
  codeRequest: ReturnType<typeof useSubmission>;
  /** Null until `text` is a password or a complete code. */
  proof: Schemas['IdentityProof'] | null;
}

/** Collects the current password or an emailed code. */
export function useIdentityProof(
  email: string,
  canUsePassword: boolean,
): IdentityProofInput {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<IdentityProofInput['step']>(
    canUsePassword ? 'password' : 'request',
  );
  const [text, setText] = useState('');
  const codeRequest = useSubmission(async () => {
    await dispatch(requestCode(email));
    setText('');
    setStep('code');
  });
  const isComplete =
    step === 'password' ? text !== '' : text.length === CODE_LENGTH;
  const proof = step === 'password' ? { password: text } : { code: text };
  return {
    email,
    step,
    text,
    setText,
    codeRequest,
    proof: isComplete ? proof : null,
  };
}
