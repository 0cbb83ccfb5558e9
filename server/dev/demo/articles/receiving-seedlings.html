<p>
  Young plants arrive after several days in a dark, dry carton. What you do in
  their first two weeks decides how evenly the whole batch grows.
</p>
<h2>On the day they arrive</h2>
<ol>
  <li>
    Open every carton at once, in the shade. In winter, let the cartons warm up
    indoors for two hours first.
  </li>
  <li>Count the trays against your order, and check a few cup codes.</li>
  <li>
    Photograph crushed, soft or water-soaked leaves, and send the pictures to
    your franchise manager the same day.
  </li>
  <li>Set the batch on a clean bench, away from your other stock.</li>
</ol>
<h2>Bring the light up slowly</h2>
<table>
  <thead>
    <tr>
      <th>Days</th>
      <th>Light</th>
      <th>Water</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>1 to 3</td>
      <td>4,000 lux</td>
      <td>None; damp the floor</td>
    </tr>
    <tr>
      <td>4 to 10</td>
      <td>6,000 lux</td>
      <td>Plain water, once</td>
    </tr>
    <tr>
      <td>From 11</td>
      <td>8,000 to 12,000 lux</td>
      <td>Half-strength feed</td>
    </tr>
  </tbody>
</table>
<p>
  Keep the house between 26 and 29 °C and the humidity near 75%, with fans
  running day and night.
</p>
<blockquote>
  <p>
    Limp leaves after transport are not a reason to water. Bruised roots rot in
    wet moss. Raise the humidity and wait.
  </p>
</blockquote>
<h2>When to pot up</h2>
<p>
  Wait for fresh green root tips. Move a plant to the next cup size when its
  roots circle the bottom, and pack the moss so that it springs back under your
  thumb. Keep the crown above the moss, and keep the coded cup until the plant
  has a new label.
</p>
