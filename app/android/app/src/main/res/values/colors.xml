<resources>
    <color name="page">#F0F5F9</color>
    <color name="primary">#1E2022</color>
</resources>
