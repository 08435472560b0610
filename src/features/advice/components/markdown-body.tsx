import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { AppText } from '../../../components/app-text';
import { Notice } from '../../../components/notice';
import { useOpenUrl } from '../../../core/device/use-open-url';
import { colors, fonts, radii, spacing, typography, type TextVariant } from '../../../theme/tokens';

const HTTPS_URL_PATTERN = /^https:\/\/\S+$/i;

function getTextVariant(parentType = ''): TextVariant {
  if (parentType === 'heading1' || parentType === 'heading2') {
    return 'title';
  }
  return parentType.startsWith('heading') ? 'heading' : 'body';
}

/** Images are dropped, and a link that is not HTTPS is plain text. The parser leaves HTML as text. */
function createRules(openUrl: (url: string) => void): RenderRules {
  const renderLink: RenderFunction = ({ key, attributes }, children) => {
    const url = String(attributes.href);
    return HTTPS_URL_PATTERN.test(url) ? (
      <Text key={key} role="link" style={styles.link} onPress={() => openUrl(url)}>
        {children}
      </Text>
    ) : (
      <Fragment key={key}>{children}</Fragment>
    );
  };

  return {
    image: () => null,
    link: renderLink,
    blocklink: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
    softbreak: () => ' ',
    // A bare string inherits the style of its heading, link or emphasis.
    text: (node) => node.content,
    textgroup: (node, children, [parent]) => {
      const variant = getTextVariant(parent?.type);
      return (
        <AppText
          key={node.key}
          variant={variant}
          role={variant === 'body' ? undefined : 'heading'}
          style={variant === 'body' && styles.paragraph}
        >
          {children}
        </AppText>
      );
    },
  };
}

export function MarkdownBody({ markdown }: { readonly markdown: string }): ReactElement {
  const { t } = useTranslation('advice');
  const { openUrl, hasFailed } = useOpenUrl();
  const rules = useMemo(() => createRules(openUrl), [openUrl]);
  return (
    <>
      <Markdown rules={rules} style={markdownStyles}>
        {markdown}
      </Markdown>
      {hasFailed && <Notice tone="danger" message={t('linkError')} />}
    </>
  );
}

const LINE_HEIGHT = 24;

const styles = StyleSheet.create({
  paragraph: { lineHeight: LINE_HEIGHT },
  link: { color: colors.primary, fontFamily: fonts.bodyStrong, textDecorationLine: 'underline' },
});

const heading = { marginTop: spacing.md };
const list = { gap: spacing.sm };
const listMarker = {
  minWidth: spacing.lg,
  marginLeft: 0,
  marginRight: spacing.sm,
  color: colors.primary,
  fontFamily: fonts.displayBold,
};
const code = { backgroundColor: colors.surfaceMuted, borderWidth: 0 };

const markdownStyles = StyleSheet.create({
  body: { ...typography.body, lineHeight: LINE_HEIGHT, color: colors.text, gap: spacing.md },
  heading1: heading,
  heading2: heading,
  heading3: heading,
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: fonts.bodyStrong, fontWeight: 'normal' },
  bullet_list: list,
  ordered_list: list,
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
  blockquote: {
    marginLeft: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.primaryTint,
    borderLeftWidth: 0,
    borderRadius: radii.field,
  },
  code_inline: { ...code, padding: 0 },
  code_block: code,
  fence: code,
  hr: { backgroundColor: colors.divider },
  table: { borderColor: colors.border },
  tr: { borderColor: colors.border },
});
