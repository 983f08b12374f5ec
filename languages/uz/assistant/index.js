import guide from './guide.json' with { type: 'json' };
import stems from './stems.json' with { type: 'json' };

export { guide, stems };
