/** Builds everything in `generated/`. */
import { buildEnginePage } from './build-engine-page';
import { buildMathJax } from './build-mathjax';

await buildMathJax();
await buildEnginePage();
