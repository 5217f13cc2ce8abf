import { html } from '../../../../shared/documents/html';
import { DISPLAY_UNITS } from '../../../../shared/records/enums';
import { LIMITS } from '../../../../shared/records/limits';
import { buildHref, type PageQuery } from './pageQuery';

export function renderScaleForm(serves: number, query: PageQuery) {
  const unitLinks = DISPLAY_UNITS.map(
    unit =>
      html`<a
        href="${buildHref({ ...query, unit })}"
        aria-current="${String(unit === query.unit)}"
        >${unit}</a
      >`,
  );
  return html`<form>
      ${query.recipe && html`<input type="hidden" name="recipe" value="${query.recipe}" />`}
      <label
        ><small>Serves</small>
        <input
          name="serves"
          type="number"
          inputmode="numeric"
          min="1"
          max="${String(LIMITS.count)}"
          value="${String(serves)}"
          required
        />
      </label>
      <input type="hidden" name="unit" value="${query.unit}" />
      <button>Scale</button>
      <nav aria-label="Units">${unitLinks}</nav>
    </form>
    ${query.servesError && html`<p class="error" role="alert">${query.servesError}</p>`}`;
}
