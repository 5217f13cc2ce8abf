import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { type AppLink, parseLink } from '../../shared/parsing/links';

const schema = z.object({
  link: z
    .string()
    .trim()
    .min(1, 'Paste the link that you were sent.')
    .transform((text, context) => {
      const link = parseLink(text);
      if (!link) {
        context.addIssue(
          'That isn’t a Pourbook link. Check that you copied all of it.',
        );
        return z.NEVER;
      }
      return link;
    }),
});

export function PasteLinkForm({ onSubmit }: { onSubmit(link: AppLink): void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { link: '' },
  });
  const submitForm = handleSubmit(({ link }) => onSubmit(link));
  return (
    <>
      <FormField
        control={control}
        name="link"
        label="Or paste a link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Open link" onPress={submitForm} />
    </>
  );
}
