import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import type { RenderRules } from 'react-native-markdown-display';
import { useOpenUrl } from '../../../browser/useOpenUrl';
import { CommandCard } from '../../../components';
import { i18n } from '../../../i18n';
import { MONOSPACE_FONTS, useColors } from '../../../theme';
import type { Palette } from '../../../theme';

// The library's default parser would turn `--` and quotes into typographic ones.
const parser = MarkdownIt({ linkify: true });

function createStyles(colors: Palette): Record<string, TextStyle> {
  const heading = { fontSize: 16, lineHeight: 22, fontWeight: '700' } as const;
  const marker = { marginLeft: 2, marginRight: 8, color: colors.muted };
  return {
    body: { color: colors.foreground, fontSize: 15, lineHeight: 21, gap: 8 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: { ...heading, fontSize: 20, lineHeight: 26 },
    heading2: { ...heading, fontSize: 18, lineHeight: 24 },
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    bullet_list: { gap: 4 },
    ordered_list: { gap: 4 },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    link: { color: colors.link },
    code_inline: {
      fontFamily: MONOSPACE_FONTS.regular,
      fontSize: 13,
      backgroundColor: colors.input,
      borderWidth: 0,
      padding: 0,
    },
    blockquote: {
      backgroundColor: colors.background,
      borderColor: colors.input,
      borderLeftWidth: 3,
      marginLeft: 0,
      paddingHorizontal: 10,
    },
    hr: { backgroundColor: colors.input },
    table: { borderWidth: 0 },
    tr: { borderColor: colors.input },
    th: { fontWeight: '600' },
  };
}

const renderCodeBlock: RenderRules['fence'] = ({ key, content }) => (
  <CommandCard
    key={key}
    command={content.trimEnd()}
    copyLabel={i18n.t('jobs.call.copyCode')}
  />
);

function createRules(openUrl: (url: string) => void): RenderRules {
  function renderLink(
    key: string,
    url: string,
    content: ReactNode,
    style: TextStyle,
  ): ReactElement {
    return (
      <Text key={key} role="link" style={style} onPress={() => openUrl(url)}>
        {content}
      </Text>
    );
  }
  const link: RenderRules['link'] = (node, children, _parents, styles) =>
    renderLink(node.key, node.attributes.href, children, styles.link);
  return {
    link,
    blocklink: link,
    fence: renderCodeBlock,
    code_block: renderCodeBlock,
    textgroup: ({ key }, children, _parents, styles) => (
      <Text key={key} selectable style={styles.textgroup}>
        {children}
      </Text>
    ),
    // Loading an image would let a model send data to any host, so it becomes a link.
    image: ({ key, attributes, content }, _children, _parents, styles) =>
      renderLink(key, attributes.src, content || attributes.src, styles.link),
  };
}

interface MarkdownMessageProps {
  text: string;
}

export function MarkdownMessage({ text }: MarkdownMessageProps): ReactElement {
  const colors = useColors();
  const openUrl = useOpenUrl();
  const styles = useMemo(() => createStyles(colors), [colors]);
  const rules = useMemo(() => createRules(openUrl), [openUrl]);
  return (
    <Markdown markdownit={parser} style={styles} rules={rules}>
      {text}
    </Markdown>
  );
}
