<p>
  A moth orchid that opens a week after Spring Festival is worth a fraction of
  one that opens a week before it. The festival moves between late January and
  mid February, so count backwards from this year's date instead of repeating
  last year's calendar.
</p>
<h2>Count back from the sale</h2>
<p>
  Plants sell best with about two thirds of their flowers open. Allow around 20
  weeks from the first cool night for large-flowered varieties, and 16 to 18 for
  small ones.
</p>
<table>
  <thead>
    <tr>
      <th>Stage</th>
      <th>Day / night</th>
      <th>Weeks</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Cooling, until spikes show</td>
      <td>25 / 18 °C</td>
      <td>4 to 6</td>
    </tr>
    <tr>
      <td>Spikes lengthen</td>
      <td>26 / 19 °C</td>
      <td>6 to 7</td>
    </tr>
    <tr>
      <td>Buds swell and open</td>
      <td>25 / 18 °C</td>
      <td>6 to 8</td>
    </tr>
  </tbody>
</table>
<h2>Start with mature plants</h2>
<p>
  Cool only plants with at least four full leaves and roots that fill the cup.
  Until then, hold the house at 28 °C or above during the day. A few cool weeks
  in early autumn are enough to start weak, early spikes.
</p>
<h2>Check every week</h2>
<ol>
  <li>Tag twenty plants of each variety, spread across the bench.</li>
  <li>Measure their spikes on the same weekday and write down the average.</li>
  <li>
    If the crop is behind, raise the daily average by 1 to 2 °C. If it is ahead,
    lower it, but keep nights above 16 °C.
  </li>
</ol>
<blockquote>
  <p>
    Correct early and gently. A sudden change once buds have formed makes them
    yellow and drop.
  </p>
</blockquote>
<h2>Before shipping</h2>
<p>
  Lower the temperature over a week, let the moss dry until it is barely damp,
  and keep the plants away from ripening fruit and engine exhaust. Both give off
  ethylene, which wilts open flowers within days.
</p>
