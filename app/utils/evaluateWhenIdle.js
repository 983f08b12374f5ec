import { whenIdle } from './scheduling';

/** An import runs at its first use. This uses each export of a module, one in each idle moment. */
export async function evaluateWhenIdle(exports) {
  for (const name of Object.keys(exports)) {
    await whenIdle();
    Reflect.get(exports, name);
  }
}
