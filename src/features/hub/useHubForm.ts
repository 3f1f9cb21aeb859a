import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { formatHubAddress, parseHubAddress } from '../../domain/hub/hubAddress';
import { connectHubAtom, type HubConnectionFailure } from '../../storage/hub/manageHubs';
import { useRunAction } from '../../ui/toast';
import { CONNECTION_FAILURE_TEXTS } from './hubText';

/** What the form opens with. It is empty for a new hub. */
export type HubFormTarget = { hubId?: string; url?: string; name?: string; failure?: HubConnectionFailure };

type HubFields = { address: string; name: string; username: string; password: string };

export type HubForm = {
  fields: HubFields;
  setField: (fieldName: keyof HubFields, text: string) => void;
  addressError: string | null;
  passwordError: string | null;
  isPasswordRequested: boolean;
  isChanged: boolean;
  isConnecting: boolean;
  submitForm: () => void;
};

const INVALID_ADDRESS_TEXT = 'Enter a name like teslausb.local, or an address like 192.168.1.20.';

function isPasswordFailure(failure: string | undefined): boolean {
  return failure === 'passwordRequired' || failure === 'wrongPassword';
}

export function useHubForm(target: HubFormTarget, onConnected: (hubId: string) => void): HubForm {
  const connectHub = useSetAtom(connectHubAtom);
  const runAction = useRunAction();
  const [fields, setFields] = useState<HubFields>({
    address: formatHubAddress(target.url ?? ''),
    name: target.name ?? '',
    username: '',
    password: '',
  });
  const [failure, setFailure] = useState<HubConnectionFailure | 'invalidAddress' | undefined>(target.failure);
  const [isPasswordRequested, setIsPasswordRequested] = useState(isPasswordFailure(target.failure));
  const [isChanged, setIsChanged] = useState(false);
  const [isConnecting, setIsConnecting] = useState(false);

  async function connectToUrl(url: string): Promise<void> {
    const { username, password } = fields;
    const credentials = username || password ? { username: username.trim(), password } : undefined;
    const connection = await connectHub({ url, hubId: target.hubId, name: fields.name.trim(), credentials });
    if (connection.status === 'connected') return onConnected(connection.hubId);
    setFailure(connection.status);
    if (isPasswordFailure(connection.status)) setIsPasswordRequested(true);
  }

  function submitForm(): void {
    const url = parseHubAddress(fields.address);
    setFailure(url ? undefined : 'invalidAddress');
    if (!url || isConnecting) return;
    setIsConnecting(true);
    void runAction(() => connectToUrl(url), "Couldn't save this hub. Try again.").then(() =>
      setIsConnecting(false),
    );
  }

  const failureText =
    failure === 'invalidAddress' ? INVALID_ADDRESS_TEXT : failure ? CONNECTION_FAILURE_TEXTS[failure] : null;
  return {
    fields,
    setField(fieldName, text) {
      setFields((currentFields) => ({ ...currentFields, [fieldName]: text }));
      setIsChanged(true);
      setFailure(undefined);
    },
    addressError: isPasswordFailure(failure) ? null : failureText,
    passwordError: failure === 'wrongPassword' ? failureText : null,
    isPasswordRequested,
    isChanged,
    isConnecting,
    submitForm,
  };
}
