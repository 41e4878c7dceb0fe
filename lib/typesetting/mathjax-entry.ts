/** The entry of `generated/mathjax.js`. Metro cannot resolve MathJax's `#default-font`, so esbuild bundles it. */
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/html/HtmlConfiguration.js';
import '@mathjax/src/js/input/tex/unicode/UnicodeConfiguration.js';

import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import type ParseOptions from '@mathjax/src/js/input/tex/ParseOptions.js';
import type TexError from '@mathjax/src/js/input/tex/TexError.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import { HIGHLIGHT_CLASS, HIGHLIGHT_FILL, PLACEHOLDER_CLASS, type SvgElement } from './types';

const EM_PX = 16;
const X_HEIGHT_EM = 0.442;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

/** The SVG output has no box sizes, except for the rectangle that MathJax draws as a node's background. */
function addHighlightBackgrounds({ data }: { data: ParseOptions }): void {
  data.root.walkTree((node) => {
    const classNames = String(node.attributes?.getExplicit('class')).split(' ');
    if (classNames.includes(HIGHLIGHT_CLASS)) node.attributes.set('mathbackground', HIGHLIGHT_FILL);
  });
}

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'configmacros', 'html', 'unicode'],
    macros: {
      changed: [`{\\class{${HIGHLIGHT_CLASS}}{\\,#1\\,}}`, 1],
      placeholder: `{\\kern.05em\\class{${PLACEHOLDER_CLASS}}{\\rule{.56em}{.6em}}\\kern.05em}`,
    },
    maxBuffer: Infinity,
    postFilters: [addHighlightBackgrounds],
    formatError(_: unknown, error: TexError) {
      throw new SyntaxError(error.message);
    },
  }),
  OutputJax: new SVG({
    fontData: MathJaxTexFont,
    fontCache: 'none',
    displayAlign: 'left',
    displayOverflow: 'linebreak',
    linebreaks: { inline: false, lineleading: 0.45 },
  }),
});

function convertElement(element: LiteElement): SvgElement {
  return {
    tagName: element.kind,
    attributes: element.attributes,
    children: element.children.filter((child) => child instanceof LiteElement).map(convertElement),
    text: element.kind === 'text' ? adaptor.textContent(element) : '',
  };
}

/** Returns the root `<svg>` element for `latex`. Throws a `SyntaxError` when `latex` is invalid. */
export function convertLatexToSvg(latex: string, maxWidthEm = 1_000_000): SvgElement {
  const container = mathDocument.convert(latex, {
    em: EM_PX,
    ex: EM_PX * X_HEIGHT_EM,
    containerWidth: maxWidthEm * EM_PX,
  });
  return convertElement(container).children[0];
}
