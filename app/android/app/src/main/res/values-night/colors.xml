<resources>
    <color name="page">#1E1E1E</color>
    <color name="primary">#2396FF</color>
</resources>
