export const GREETING =
  'Hello! I am a scripted test model. Ask me for a spreadsheet, a document, a presentation, a PDF, a CSV or an image.';

export const PARTIAL_TEXT = 'The answer starts like this, and then';

export const REASONING =
  'The train covers 150 km in 100 minutes. That is 1.5 km a minute, so 90 km in an hour.';

export const REASONED_ANSWER = 'The train averages **90 km/h**.';

export const LONG_TEXT =
  'A lighthouse works by making a small light visible from far away. A lens of glass rings gathers the rays and bends them into one level beam. The lens turns, so a ship sees a flash at a fixed interval. Every lighthouse has its own rhythm, and a chart lists them all, so one look tells a sailor where the ship is.';

export const FRENCH_TEXT =
  'Bonjour ! Voici une idée pour ce week-end : commencez par le marché, achetez du pain, du fromage et des pêches, puis déjeunez au bord du canal. L’après-midi, visitez le musée, où l’entrée coûte 12 €, et terminez par un goûter près du château. Bonne journée 🌞';

export const MARKDOWN_TEXT = `## Compound interest

Interest is added to the balance, so the next period's interest is **larger**:

$$A = P\\left(1 + \\frac{r}{n}\\right)^{nt}$$

- $P$ is the *principal*
- $r$ is the yearly rate
- $n$ is the number of periods in a year

| Years | At 3% | At 5% | At 7% |
| --- | ---: | ---: | ---: |
| 10 | 1,344 | 1,629 | 1,967 |
| 20 | 1,806 | 2,653 | 3,870 |
| 30 | 2,427 | 4,322 | 7,612 |

### In code

\`\`\`python
def get_balance(principal: float, rate: float, years: int) -> float:
    return principal * (1 + rate) ** years
\`\`\`

1. Start early.
2. Leave the \`principal\` alone.

> Divide 72 by the rate to estimate the years until the balance doubles.

Read more at [example.com](https://example.com).`;
