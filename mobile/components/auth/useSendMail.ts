import type { MailRequest } from '@debei/core/schemas/auth';
import { useSendSignInMailMutation } from '@/api/auth';
import { useLanguage } from '@/hooks/useLanguage';
import { useWrite } from '@/hooks/useWrite';

type SendMail = (
  request: Omit<MailRequest, 'locale'>,
  onMailed: (hitch?: 'too_many_mails' | 'mail_delayed') => void,
) => Promise<boolean>;

/** Calls `onMailed` when there is a code to enter, which is also so for a late mail, or when there were too many. */
export function useSendMail(): [send: SendMail, isSending: boolean] {
  const [sendMail, { isLoading }] = useSendSignInMailMutation();
  const locale = useLanguage();
  const write = useWrite();
  const send: SendMail = (request, onMailed) =>
    write(() => sendMail({ ...request, locale }), {
      onSuccess: () => onMailed(),
      onError({ code }) {
        if (code === 'too_many_mails' || code === 'mail_delayed') onMailed(code);
      },
    });
  return [send, isLoading];
}
